import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import ModalHost from '../components/layout/ModalHost.js';
import { usePhase } from '../hooks/useStoreState.js';
import { colors } from '../theme.js';
import ConsentScreen from './consent/ConsentScreen.js';
import AddressBookScreen from './contacts/AddressBookScreen.js';
import ContactFormScreen from './contacts/ContactFormScreen.js';
import ContactsScreen from './contacts/ContactsScreen.js';
import TellContactsScreen from './contacts/TellContactsScreen.js';
import HistoryScreen from './HistoryScreen.js';
import HomeScreen from './home/HomeScreen.js';
import MessageScreen from './MessageScreen.js';
import ProtectionScreen from './ProtectionScreen.js';
import ChangeNumberScreen from './settings/ChangeNumberScreen.js';
import ConfirmNumberScreen from './settings/ConfirmNumberScreen.js';
import SettingsScreen from './settings/SettingsScreen.js';
import SetupScreen from './setup/SetupScreen.js';
import CodeScreen from './signIn/CodeScreen.js';
import WelcomeScreen from './signIn/WelcomeScreen.js';
import StartupScreen from './StartupScreen.js';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

const CONTACT_FORM_SCREENS = {
  ContactForm: () => ContactFormScreen,
  AddressBook: () => AddressBookScreen,
};

// Each phase opens on its first screen. The getters defer a screen's module
// until it is opened.
const SCREENS_BY_PHASE = {
  signIn: { Welcome: () => WelcomeScreen, Code: () => CodeScreen },
  consent: { Consent: () => ConsentScreen },
  setup: { Setup: () => SetupScreen, ...CONTACT_FORM_SCREENS },
  main: {
    Home: () => HomeScreen,
    Contacts: () => ContactsScreen,
    ...CONTACT_FORM_SCREENS,
    TellContacts: () => TellContactsScreen,
    Message: () => MessageScreen,
    Settings: () => SettingsScreen,
    ChangeNumber: () => ChangeNumberScreen,
    ConfirmNumber: () => ConfirmNumberScreen,
    History: () => HistoryScreen,
    Protection: () => ProtectionScreen,
    ConsentRenewal: () => ConsentScreen,
  },
};

const Navigator = () => {
  const phase = usePhase();
  if (!(phase in SCREENS_BY_PHASE)) {
    return <StartupScreen />;
  }
  // ModalHost unmounts with the phase, so no dialog renders an erased account.
  return (
    <NavigationContainer
      key={phase}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <ModalHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS_BY_PHASE[phase]).map(
            ([name, getComponent]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
              />
            ),
          )}
        </Stack.Navigator>
      </ModalHost>
    </NavigationContainer>
  );
};

export default Navigator;
