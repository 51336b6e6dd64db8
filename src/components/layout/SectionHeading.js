import Text from '@components/base/Text';
import {createStyles} from '@theme/index';
import Row from './Row';

/** @param {{title: string, detail?: string, children?: import('react').ReactNode}} props */
const SectionHeading = ({title, detail, children}) => {
  const styles = useStyles();

  return (
    <Row>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && <Text color="textSecondary">{detail}</Text>}
      {children}
    </Row>
  );
};

const useStyles = createStyles(() => ({title: {flex: 1}}));

export default SectionHeading;
