import { tones } from '../../data/theme';
import Notice from '../Notice';
import { describeHistory } from './historyWords';

const HistoryNotices = ({ view }) =>
  describeHistory(view).map((text) => (
    <Notice key={text} tone={tones.primary} icon="information-circle" text={text} />
  ));

export default HistoryNotices;
