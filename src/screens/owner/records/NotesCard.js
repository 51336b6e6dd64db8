import Text from '@components/base/Text';
import Card from '@components/layout/Card';

/** @param {{title: string, text: string | null}} props Renders nothing without `text`. */
const NotesCard = ({title, text}) =>
  text ? (
    <Card>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Text selectable color="textSecondary">
        {text}
      </Text>
    </Card>
  ) : null;

export default NotesCard;
