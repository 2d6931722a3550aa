import { radii } from '@redlane/common/theme';
import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeProvider';

export function IconTile({ icon: Icon, tone = 'neutral' }) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Icon size={18} color={tones[tone].text} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
}));
