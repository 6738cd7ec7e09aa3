import Animated, { useAnimatedScrollHandler, useAnimatedStyle } from 'react-native-reanimated';

import { Field } from '../Field';
import { ListRow } from '../ListRow';
import { Option } from '../Option';
import { AlarmForm } from './AlarmForm';
import { ChipOptions } from './ChipOptions';
import { DateRow } from './DateRow';
import { MethodPicker } from './MethodPicker';
import { RepeatPicker } from './RepeatPicker';
import { SunriseStrip } from './SunriseStrip';
import { TileOptions } from './TileOptions';
import { TimeCard } from './TimeCard';
import { TimeWheel } from './TimeWheel';
import { WheelColumn } from './WheelColumn';

/** Loads what the editor's first frame needs. A module loads when an export is first named. */
export const loadEditor = () => [
  Animated.ScrollView,
  Animated.View,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  AlarmForm,
  ChipOptions,
  DateRow,
  Field,
  ListRow,
  MethodPicker,
  Option,
  RepeatPicker,
  SunriseStrip,
  TileOptions,
  TimeCard,
  TimeWheel,
  WheelColumn,
];
