import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors } from '../../styles/colors';

const ICONS_BY_ROUTE = {
  Log: 'list',
  Plan: 'navigate-outline',
  Export: 'share-outline',
  Settings: 'settings-outline',
};

export default function NavigationBar() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(ICONS_BY_ROUTE).map(([route, icon]) => (
        <Touchable
          key={route}
          aria-label={route}
          onPress={() => navigation.navigate(route)}
          style={styles.button}
        >
          <Icon name={icon} size={22} />
          <AppText variant="tag">{route}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.bar },
  button: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 2 },
});
