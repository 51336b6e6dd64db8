import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useDeleteLogoMutation, useUploadLogoMutation} from '@api/account';
import {useGetPlanQuery} from '@api/plan';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {useGetFileUrl} from '@hooks/useGetFileUrl';
import {useProfile} from '@hooks/useProfile';
import {useToastedRequest} from '@hooks/useToastedRequest';
import {useServices} from '@providers/ServicesProvider';
import UpgradePrompt from '@screens/owner/plan/UpgradePrompt';
import {createStyles} from '@theme/index';

/** Changes apply at once, without the form's Save. */
const LogoCard = () => {
  const styles = useStyles();
  const {t} = useTranslation('settings');
  const {documentPicker} = useServices();
  const logoUri = useGetFileUrl()(useProfile().business.logoUrl);
  const isLocked = useGetPlanQuery().data?.limits.hasReportLogo === false;
  const [uploadLogo] = useUploadLogoMutation();
  const [deleteLogo] = useDeleteLogoMutation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  const [chooseLogo, isUploading] = useToastedRequest(async () => {
    const file = await documentPicker.pickImage();
    if (!file) {
      return undefined;
    }
    const {error} = await uploadLogo(file);
    if (error) {
      // The message for an invalid logo states the size limit too.
      throw error.status === 413 ? {code: 'invalid_logo'} : error;
    }
    return t('logo.saved');
  });
  const [removeLogo, isRemoving] = useToastedRequest(async () => {
    await deleteLogo().unwrap();
    return t('logo.removed');
  });

  return (
    <Card style={styles.card}>
      <Row gap="md">
        {logoUri ? (
          <Image
            role="img"
            aria-label={t('logo.title')}
            source={{uri: logoUri}}
            resizeMode="contain"
            style={[styles.frame, styles.logo]}
          />
        ) : (
          <View style={[styles.frame, styles.placeholder]}>
            <Icon name="image-outline" size={26} color="textSecondary" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="subheading">{t('logo.title')}</Text>
          <Text color="textSecondary">
            {t(isLocked ? 'logo.locked' : 'logo.hint')}
          </Text>
        </View>
      </Row>
      <ButtonRow>
        <Button
          variant="outline"
          isCompact
          icon={isLocked ? 'lock-outline' : undefined}
          label={t(logoUri ? 'logo.change' : 'logo.add')}
          isBusy={isUploading}
          onPress={isLocked ? () => setIsPromptOpen(true) : chooseLogo}
        />
        {Boolean(logoUri) && (
          <Button
            variant="text"
            label={t('logo.remove')}
            isBusy={isRemoving}
            onPress={removeLogo}
          />
        )}
      </ButtonRow>
      <UpgradePrompt
        reason="logo"
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
      />
    </Card>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {gap: spacing.md},
  frame: {width: 64, height: 64, borderRadius: radii.control},
  // White in both themes, like the page of a report.
  logo: {backgroundColor: colors.onMedia},
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  texts: {flex: 1},
}));

export default LogoCard;
