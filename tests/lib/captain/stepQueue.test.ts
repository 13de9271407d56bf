import { enqueueStep, sendQueuedSteps, useStepQueue } from '@/lib/captain/stepQueue';
import { useToastStore } from '@/lib/toast';
import { createErrorResponse, mockApi, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { startTestApp } from '@/tests/support/startTestApp';

const STATUS_ROUTE = 'POST /captain/jobs/order-1/status';

test.each([
  ['a network failure', NETWORK_FAILURE],
  ['a timeout', TIMEOUT_FAILURE],
  ['a server error', createErrorResponse(503, 'service_unavailable')],
  ['a rate limit', createErrorResponse(429, 'rate_limited')],
])('steps are kept after %s and then sent in order', async (_, failure) => {
  await startTestApp({ routes: { [STATUS_ROUTE]: failure } });
  await enqueueStep({ orderId: 'order-1', status: 'picked_up' });
  await enqueueStep({ orderId: 'order-1', status: 'delivered' });

  const requests = mockApi({ [STATUS_ROUTE]: {} });
  await Promise.all([sendQueuedSteps(), sendQueuedSteps()]);

  expect(requests.map(({ body }) => body)).toEqual([{ status: 'picked_up' }, { status: 'delivered' }]);
  expect(useStepQueue.getState()).toEqual({ steps: [], isDelayed: false });
});

test('a refused step is dropped and explained', async () => {
  await startTestApp({ routes: { [STATUS_ROUTE]: createErrorResponse(409, 'order_cancelled') } });

  await enqueueStep({ orderId: 'order-1', status: 'picked_up' });

  expect(useStepQueue.getState().steps).toEqual([]);
  expect(useToastStore.getState().toast?.message).toBe('This order has been cancelled.');
});
