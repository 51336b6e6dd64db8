import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Card from '@components/layout/Card';
import {isJobOpen} from '@domain/jobRun';
import {useOpenUrl} from '@hooks/useOpenUrl';

/** A longer title can exceed the header's two lines. */
const MAX_HEADER_TITLE_LENGTH = 32;

/** Uses the pin, because a typed address may be missing from the maps app. */
const buildDirectionsUrl = ({siteLat, siteLon}) => {
  const destination = `${siteLat},${siteLon}`;
  return Platform.OS === 'ios'
    ? `maps:?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
};

/** @param {{job: import('@domain/jobRun').RunJob}} props */
const SiteCard = ({job}) => {
  const {t} = useTranslation('run');
  const openUrl = useOpenUrl();

  return (
    <Card>
      {job.title.length > MAX_HEADER_TITLE_LENGTH && (
        <Text variant="heading">{job.title}</Text>
      )}
      <View>
        <Text variant="subheading">{job.customerName}</Text>
        <Text color="textSecondary">{job.siteAddress}</Text>
      </View>
      {isJobOpen(job) && (
        <ButtonRow>
          <Button
            isCompact
            variant="tonal"
            icon="navigation-variant-outline"
            label={t('job.directions')}
            onPress={() => openUrl(buildDirectionsUrl(job))}
          />
          {job.customerPhone && (
            <Button
              isCompact
              variant="tonal"
              icon="phone-outline"
              label={t('common:actions.call')}
              onPress={() => openUrl(`tel:${job.customerPhone}`)}
            />
          )}
        </ButtonRow>
      )}
      {Boolean(job.notes) && <Text color="textSecondary">{job.notes}</Text>}
    </Card>
  );
};

export default SiteCard;
