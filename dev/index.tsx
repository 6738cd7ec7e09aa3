/** The dev entry: the real app on a simulated phone, whose ports stand in for the real ones. */
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { installFonts } from './phone/fonts';
import { createSimulatedPhone } from './phone/simulatedPhone';
import { openingState } from './scenes';
import { Simulator } from './ui/Simulator';

// As on a phone, a tab that is not shown is detached, so the keyboard cannot reach it.
enableScreens();
installFonts();
const phone = createSimulatedPhone(openingState());

registerRootComponent(() => <Simulator phone={phone} />);
