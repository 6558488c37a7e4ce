import {
  mdiCogOutline,
  mdiHelpCircleOutline,
  mdiMenu,
  mdiMessageTextOutline,
} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import Sheet from '@/components/Sheet';

const ITEMS = [
  {screen: 'Settings', icon: mdiCogOutline},
  {screen: 'Help', icon: mdiHelpCircleOutline},
  {screen: 'Feedback', icon: mdiMessageTextOutline},
] as const;

export default function Menu() {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Menu" icon={mdiMenu} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Menu" onClose={() => setOpen(false)}>
          <View>
            {ITEMS.map(({screen, icon}) => (
              <Row
                key={screen}
                title={screen}
                leading={<Icon path={icon} />}
                onPress={() => {
                  setOpen(false);
                  navigation.navigate(screen);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
