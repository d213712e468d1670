import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Button from '../components/Button';
import OldCopyNotice from '../components/company/OldCopyNotice';
import { useDialog } from '../components/dialog/DialogProvider';
import { useAction } from '../components/form/useAction';
import LoadState from '../components/LoadState';
import Notice from '../components/Notice';
import BuildProgress from '../components/report/BuildProgress';
import ReportRow from '../components/report/ReportRow';
import SavedReport from '../components/report/SavedReport';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import Section from '../components/Section';
import Segmented from '../components/Segmented';
import { describeError } from '../data/i18n';
import { tones, type } from '../data/theme';
import { openPdf, shareFile } from '../device/viewer';
import { fetchReportFile, useIsFullTooLarge, useReportBuild, useReports } from '../hooks/reports';
import { isOverDisputeLimits } from '../rules/reports';
import { withJob } from './parts/withJob';

const FORMATS = ['full', 'compact'];

const ReportScreen = ({ navigation, route, view: { job, isOwn }, refresh }) => {
  const { t } = useTranslation();
  const dialog = useDialog();
  const reports = useReports(job.id);
  const build = useReportBuild(job.id);
  const [format, setFormat] = useState(FORMATS[0]);
  const isFullTooLarge = useIsFullTooLarge(job.id);
  const [wantedId, setWantedId] = useState(null);

  const buildIfAsked = useEffectEvent(() => route.params.buildsAtOnce && build.start(format));
  useEffect(() => {
    buildIfAsked();
  }, []);

  // A report that was made on another phone, or freed, is fetched when it is wanted.
  const handOver = useAction((report, task) => {
    setWantedId(report.id);
    return fetchReportFile(report)
      .finally(() => setWantedId(null))
      .then(
        () => dialog.attempt(task),
        (error) => dialog.confirm({ title: t('reports.notHere'), message: describeError(error) }),
      );
  });

  const handlers = (report) => ({
    report,
    isFetching: report.id === wantedId,
    onOpen: () =>
      handOver.run(report, () => openPdf(report.uri, () => navigation.navigate('Pdf', { report }))),
    onShare: () => handOver.run(report, () => shareFile(report.uri)),
  });

  // After a build, only its own result leads, so an older PDF is never opened in its place.
  const hasBuilt = route.params.buildsAtOnce || build.progress || build.report || build.error;
  const saved = hasBuilt
    ? reports.data?.find(({ id }) => id === build.report?.id)
    : reports.data?.[0];

  // A full report that has been made settles what its photos alone could only suggest.
  const full = reports.data?.find((report) => report.format === 'full' && !report.outOfDate);
  const suggestsCompact = format === 'full' && (full ? isOverDisputeLimits(full) : isFullTooLarge);

  const chooseFormat = (chosen) => {
    setFormat(chosen);
    if (build.progress) build.start(chosen);
  };

  return (
    <Screen title={t('reports.title')} onBack={navigation.goBack}>
      <ScrollBody>
        <View>
          <Text style={type.title}>{job.customerName}</Text>
          <Text style={type.hint}>
            {job.reference} · {t(`common.service.${job.serviceType}`)}
          </Text>
        </View>
        <OldCopyNotice job={job} refresh={refresh} />
        {build.progress && <BuildProgress progress={build.progress} onCancel={build.cancel} />}
        {saved && <SavedReport {...handlers(saved)} />}
        <Notice text={build.error && describeError(build.error)} />
        {isOwn && (
          <Section title={t('reports.newVersion')}>
            <Segmented
              options={FORMATS.map((value) => ({ value, text: t(`reports.format.${value}`) }))}
              value={format}
              onChange={chooseFormat}
            />
            <Text style={type.hint}>{t(`reports.formatHint.${format}`)}</Text>
            <Notice
              tone={tones.primary}
              icon="information-circle"
              text={suggestsCompact && t('reports.suggestCompact')}
            />
            {!build.progress && (
              <Button
                kind={saved && !saved.outOfDate ? 'outline' : 'main'}
                title={t('jobDetail.generateReport')}
                onPress={() => build.start(format)}
              />
            )}
          </Section>
        )}
        {!reports.data && <LoadState query={reports} />}
        {reports.data?.length > 0 && (
          <Section title={t('reports.versions')}>
            {reports.data.map((report) => (
              <ReportRow key={report.id} {...handlers(report)} />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default withJob(ReportScreen);
