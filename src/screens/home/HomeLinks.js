import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Tile from '../../components/ui/Tile.js';
import { spacing } from '../../theme.js';

const LINKS = [
  { screen: 'Contacts', icon: 'person' },
  { screen: 'Message', icon: 'message' },
  { screen: 'Settings', icon: 'sliders' },
  { screen: 'History', icon: 'clock' },
  { screen: 'Protection', icon: 'rings', label: 'Protection status' },
];

const HomeLinks = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {LINKS.map(({ screen, icon, label = screen }) => (
        <Tile
          key={screen}
          icon={icon}
          label={label}
          onPress={() => navigation.navigate(screen)}
          style={styles.link}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: '2%',
    rowGap: spacing.small,
  },
  link: { flexGrow: 1, minWidth: '48.9%' },
});

export default HomeLinks;
