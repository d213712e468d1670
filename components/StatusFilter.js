import { useTranslation } from 'react-i18next';
import Segmented from './Segmented';

const STATUSES = [undefined, 'open', 'completed'];

/** All, Open or Completed. All is `undefined`. */
const StatusFilter = (props) => {
  const { t } = useTranslation();
  const options = STATUSES.map((value) => ({ value, text: t(`common.status.${value ?? 'all'}`) }));
  return <Segmented options={options} {...props} />;
};

export default StatusFilter;
