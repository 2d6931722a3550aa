import { PRIVILEGE_GROUPS, setPrivilege } from '@redlane/common/format/privileges';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { Card, CardSection } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useTheme } from '../../theme/ThemeProvider';

function PrivilegeToggle({ privilege, isGranted, isReadOnly, onChange }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const isHeld = useAccount().hasPrivilege(privilege);

  return (
    <CardSection style={styles.toggle}>
      <SwitchRow
        label={t(`privileges.${privilege}.label`)}
        description={t(`privileges.${privilege}.description`)}
        value={isGranted}
        isDisabled={isReadOnly || !isHeld}
        onChange={onChange}
      />
      {!isHeld && (
        <Row gap={spacing.xs}>
          <Lock size={12} color={colors.textSecondary} />
          <Text variant="caption" weight="medium" color="textSecondary" style={styles.reason}>
            {t('profileForm.notHeld')}
          </Text>
        </Row>
      )}
    </CardSection>
  );
}

/** Every privilege, in groups. Without `onChange`, they can only be read. */
export function PrivilegeToggles({ privileges, onChange }) {
  const { t } = useLocale();

  return PRIVILEGE_GROUPS.map((group) => (
    <View key={group.key} style={styles.group}>
      <SectionHeader
        title={t(`privilegeGroups.${group.key}`)}
        aside={t('profileForm.groupCount', {
          enabledCount: group.privileges.filter((privilege) => privileges.includes(privilege)).length,
          totalCount: group.privileges.length,
        })}
      />
      <Card>
        {group.privileges.map((privilege) => (
          <PrivilegeToggle
            key={privilege}
            privilege={privilege}
            isGranted={privileges.includes(privilege)}
            isReadOnly={!onChange}
            onChange={(isGranted) => onChange(setPrivilege(privileges, privilege, isGranted))}
          />
        ))}
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  toggle: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  reason: { flex: 1 },
});
