import type { Ports } from '@/ports';

import { billing, rating } from './billing';
import { chance } from './chance';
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
  chance,
  device,
  location,
  motion,
  sharing,
};
