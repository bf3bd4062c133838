import { buildWebBundle } from '../../dev/webBundle';

export default () => buildWebBundle('dev/index.tsx', 'app');
