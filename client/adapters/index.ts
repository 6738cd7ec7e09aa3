import type { Ports } from '@/ports';

import { billing, rating } from './billing';
import { random } from './random';
import { clock } from './clock';
import { device } from './device';
import { location } from './location';
import { motion } from './motion';
import { scheduler } from './scheduler';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';

export const phonePorts: Ports = {
  scheduler,
  billing,
  rating,
  storage,
  secureStorage,
  clock,
  random,
  device,
  location,
  motion,
  sharing,
};
