import type { Billing, Rating } from '@/ports/billing';

import { SureriseStore } from '../../modules/surerise-store';
import { appConfig } from './appConfig';

const { productId } = appConfig.extra;

export const billing: Billing = {
  getState: () => SureriseStore.getState(productId),
  getPrice: () => SureriseStore.getPrice(productId),
  purchase: () => SureriseStore.purchase(productId),
  restore: () => SureriseStore.restore(productId),
  onChanged(handler) {
    const subscription = SureriseStore.addListener('onChanged', () => handler());
    return () => subscription.remove();
  },
};

export const rating: Rating = {
  request: () => SureriseStore.requestRating(),
};
