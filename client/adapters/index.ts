import type { Ports } from '@/ports';

import { billing, rating } from './billing';
import { clock } from './clock';
import { device } from './device';
import { location } from './location';
import { log } from './log';
import { motion } from './motion';
import { random } from './random';
import { scheduler } from './scheduler';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';
import { tones } from './tones';

export const phonePorts: Ports = {
  scheduler,
  billing,
  rating,
  storage,
  secureStorage,
  log,
  clock,
  random,
  device,
  location,
  motion,
  sharing,
  tones,
};
