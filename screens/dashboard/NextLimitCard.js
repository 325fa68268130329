import RingCard from '../../components/RingCard';
import { useEvaluation, useProfile } from '../../context/AppContext';
import { describeNextLimit } from './nextLimitContent';

export default function NextLimitCard() {
  const evaluation = useEvaluation();
  const profile = useProfile();
  return <RingCard {...describeNextLimit(evaluation, profile)} />;
}
