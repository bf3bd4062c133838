import { checkBackendAddress, checkSources } from '../../scripts/releaseChecks';

test.each([undefined, '', 'api.example.com', 'https://', 'http://192.168.1.20:3000'])(
  'a release is refused the backend address %p',
  (address) => {
    expect(() => checkBackendAddress(address)).toThrow(
      "Set EXPO_PUBLIC_API_URL to the backend's https address",
    );
  },
);

test('a release takes an https backend address', () => {
  expect(() => checkBackendAddress('https://api.example.invalid')).not.toThrow();
});

test("a release is refused files from dev/ and test/, but not a library's folders of those names", () => {
  const shipped = ['index.ts', 'src/App.tsx', 'node_modules/library/dev/index.js'];
  expect(() => checkSources(shipped)).not.toThrow();
  expect(() => checkSources([...shipped, 'dev/tray.ts', 'test/readings.json'])).toThrow(
    /:\ndev\/tray\.ts\ntest\/readings\.json$/,
  );
});
