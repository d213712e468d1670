import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, phaseTones, radius, space, type } from '../../data/theme';
import DamageToggle from '../photo/DamageToggle';
import PhotoThumbnail from '../photo/PhotoThumbnail';
import Touchable from '../Touchable';

const ShutterBar = ({
  phase,
  canShoot,
  isSaving,
  onShoot,
  isDamage,
  onDamage,
  lastPhoto,
  onLastPhoto,
  onDone,
}) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={[styles.side, styles.start]}>
        {lastPhoto && (
          <Touchable
            label={t('camera.lastPhoto', { number: lastPhoto.number })}
            onPress={onLastPhoto}
            style={styles.last}
          >
            <PhotoThumbnail photo={lastPhoto} uri={lastPhoto.thumbnailUri ?? lastPhoto.cameraUri} />
          </Touchable>
        )}
        <View style={styles.damage}>
          <DamageToggle isDark isOn={isDamage} onChange={onDamage} />
        </View>
      </View>
      <View style={styles.centre}>
        <Touchable
          label={t('camera.takePhoto')}
          disabled={!canShoot}
          aria-busy={isSaving}
          isRepeatable
          onPress={onShoot}
          style={[styles.ring, isSaving && styles.saving, !canShoot && styles.waiting]}
        >
          <View style={[styles.shutter, { backgroundColor: phaseTones[phase].strong }]} />
        </Touchable>
        <View style={styles.overShutter}>
          <Text allowFontScaling={false} style={styles.phase}>
            {t(`common.phase.${phase}`).toUpperCase()}
          </Text>
        </View>
      </View>
      <View style={[styles.side, styles.end]}>
        <Touchable onPress={onDone} style={styles.done}>
          <Text maxFontSizeMultiplier={1.3} style={styles.doneText}>
            {t('common.done')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
    paddingVertical: space.small,
  },
  // A `minWidth` would push the shutter aside, since a phone adds it to that side's share.
  side: { flexBasis: 122, flexGrow: 1 },
  start: { flexDirection: 'row', alignItems: 'center' },
  // On a narrow screen the shutter moves a little to the right, to leave room for both controls.
  end: { flexShrink: 1, alignItems: 'flex-end' },
  last: { width: 56 },
  damage: { marginLeft: 'auto' },
  ring: {
    width: 96,
    height: 96,
    padding: space.tight,
    borderWidth: 4,
    borderColor: colors.onCamera,
    borderRadius: radius.round,
  },
  saving: { padding: space.small },
  waiting: { borderColor: colors.cameraControl, padding: space.small },
  shutter: { flex: 1, borderRadius: radius.round },
  centre: { alignItems: 'center', justifyContent: 'center' },
  overShutter: { position: 'absolute', pointerEvents: 'none' },
  phase: { ...type.label, fontWeight: '800', color: colors.ink },
  done: {
    width: '100%',
    maxWidth: 96,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
  doneText: { ...type.strong, color: colors.onPrimary },
});

export default ShutterBar;
