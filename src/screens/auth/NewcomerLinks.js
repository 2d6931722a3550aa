import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSignUpStatus } from '@redlane/common/queries/account';
import { heights } from '@redlane/common/theme';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

function PromptLink({ prompt, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Text color="textSecondary" style={styles.text}>
        {prompt} <Text weight="semibold">{label}</Text>
      </Text>
    </Touchable>
  );
}

/** The ways in for someone who has no password yet. */
export function NewcomerLinks() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canSignUp = useSignUpStatus().data?.canSignUp;

  return (
    <View>
      <PromptLink
        prompt={t('signIn.invitePrompt')}
        label={t('signIn.enterInviteCode')}
        onPress={() => navigation.navigate('SetPassword', { codeKind: 'invite' })}
      />
      {canSignUp && (
        <PromptLink
          prompt={t('signIn.signUpPrompt')}
          label={t('signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: heights.control, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
