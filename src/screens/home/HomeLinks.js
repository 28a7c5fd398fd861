import { useNavigation } from '@react-navigation/native';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Tile from '../../components/ui/Tile.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import { TITLE_MESSAGES } from '../../i18n/messages/titles.js';
import { twoColumnStyles } from '../../theme.js';

const LINKS = [
  { screen: 'Contacts', icon: Users, message: TITLE_MESSAGES.contacts },
  {
    screen: 'Message',
    icon: MessageSquareText,
    message: TITLE_MESSAGES.message,
  },
  { screen: 'Settings', icon: Settings, message: SETTINGS_MESSAGES.title },
  { screen: 'History', icon: History, message: TITLE_MESSAGES.history },
  { screen: 'Protection', icon: Shield, message: TITLE_MESSAGES.protection },
];

const HomeLinks = () => {
  const { formatMessage } = useFormatter();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {LINKS.map(({ screen, icon, message }) => (
        <Tile
          key={screen}
          icon={icon}
          label={formatMessage(message)}
          onPress={() => navigation.navigate(screen)}
          style={styles.cell}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create(twoColumnStyles);

export default memo(HomeLinks);
