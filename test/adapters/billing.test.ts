import { billing, rating } from '@/adapters/billing';

import { SureriseStore } from '../../modules/surerise-store';

jest.mock('../../modules/surerise-store', () => ({
  SureriseStore: Object.assign(new (jest.requireActual('expo').EventEmitter)(), {
    getState: jest.fn(),
    getPrice: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    requestRating: jest.fn(),
  }),
}));
jest.mock('@/adapters/appConfig', () => ({ appConfig: { extra: { productId: 'unlock' } } }));

const native = jest.mocked(SureriseStore);

test.each([
  ['getState', 'notOwned'],
  ['getPrice', '9,99 €'],
  ['purchase', 'pending'],
  ['restore', 'owned'],
] as const)('%s asks about the configured product', async (name, answer) => {
  (native[name] as jest.Mock).mockResolvedValue(answer);

  expect(await billing[name]()).toBe(answer);
  expect(native[name]).toHaveBeenCalledWith('unlock');
});

test('a store that cannot be asked does not pass for "not owned"', async () => {
  native.getState.mockRejectedValue({ code: 'StoreUnavailable' });

  await expect(billing.getState()).rejects.toEqual({ code: 'StoreUnavailable' });
});

test('a handler hears of changes until it is removed', () => {
  const handler = jest.fn();
  const remove = billing.onChanged(handler);
  SureriseStore.emit('onChanged');
  remove();
  SureriseStore.emit('onChanged');

  expect(handler).toHaveBeenCalledTimes(1);
});

test('the rating prompt is the store’s', async () => {
  await rating.request();

  expect(native.requestRating).toHaveBeenCalledTimes(1);
});
