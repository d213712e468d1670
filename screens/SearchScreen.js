import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListHeader from '../components/ListHeader';
import Notice from '../components/Notice';
import PagedList from '../components/PagedList';
import Screen from '../components/Screen';
import DateRange, { ANY_DATE } from '../components/search/DateRange';
import FoundJob from '../components/search/FoundJob';
import SearchBar from '../components/search/SearchBar';
import StatusFilter from '../components/StatusFilter';
import { describeError } from '../data/i18n';
import { tones } from '../data/theme';
import { useAccount } from '../hooks/settings';
import { useSearch } from '../hooks/useSearch';

const SearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const list = useRef(null);
  const [text, setText] = useState('');
  const [status, setStatus] = useState();
  const [dates, setDates] = useState(ANY_DATE);
  const isAdmin = Boolean(useAccount().data?.isAdmin);

  const filters = { text: text.trim(), status, ...dates };
  const isAsked = Object.values(filters).some(Boolean);
  const { jobs, query, crewError, refetch } = useSearch(filters, { includesCrew: isAdmin });

  const type = (typed) => {
    setText(typed);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen title={t('search.title')}>
      <SearchBar value={text} onChange={type} />
      <PagedList
        ref={list}
        query={query}
        items={jobs}
        onRefresh={refetch}
        renderItem={(job) => <FoundJob job={job} onOpen={navigation.navigate} />}
        ListHeaderComponent={
          <ListHeader>
            <StatusFilter value={status} onChange={setStatus} />
            <DateRange value={dates} onChange={setDates} />
            <Notice
              tone={tones.waiting}
              icon="cloud-offline-outline"
              text={crewError && t('search.ownOnly', { cause: describeError(crewError) })}
              action={{ title: t('common.retry'), onPress: refetch }}
            />
          </ListHeader>
        }
        empty={{
          icon: 'search-outline',
          title: t(isAsked ? 'search.nothing' : 'search.start'),
          hint: t(isAsked ? 'search.nothingHint' : 'search.startHint'),
        }}
      />
    </Screen>
  );
};

export default SearchScreen;
