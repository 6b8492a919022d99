import { sizes } from '../../constants/tokens';
import { translate } from '../../i18n';
import Card from '../Card';
import ListCard from '../ListCard';
import Section from '../Section';
import Skeleton from '../Skeleton';
import SkeletonRow from '../SkeletonRow';

const ROW_COUNT = 5;

export default function LightListSkeleton() {
  return (
    <>
      <Card>
        <SkeletonRow />
        <Skeleton width="100%" height={sizes.button} />
      </Card>
      <Section title={translate('lights.bulbs')}>
        <ListCard>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <SkeletonRow key={index} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
