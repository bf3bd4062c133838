import { buildOutsideCheckout, createDeployment } from './deployment';

/** Builds the server once for a file of tests. The result wraps a test, and gives it a deployment of its own. */
export function useDeployments() {
  let build;
  afterAll(() => build?.remove());

  return (run) => async () => {
    const deployment = await createDeployment((build ??= buildOutsideCheckout()));
    try {
      await run(deployment);
    } finally {
      await deployment.close();
    }
  };
}
