/** The dev entry: the real app on a simulated phone, whose ports stand in for the real ones. */
import { registerRootComponent } from 'expo';

import { installFonts } from './phone/fonts';
import { createSimulatedPhone } from './phone/simulatedPhone';
import { openingState } from './scenes';
import { Simulator } from './ui/Simulator';

installFonts();
const phone = createSimulatedPhone(openingState());

registerRootComponent(() => <Simulator phone={phone} />);
