import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** Zooms without a pinch, for one hand or a glove. It stands in the bottom right corner. */
const ZoomButton = ({ isZoomed, onPress }) => {
  const { t } = useTranslation();
  const color = isZoomed ? colors.ink : colors.onCamera;
  return (
    <Touchable
      label={t(isZoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
      onPress={onPress}
      style={[styles.button, isZoomed && styles.zoomed]}
    >
      <Icon name="search" size={20} color={color} />
      <Text allowFontScaling={false} style={[type.strong, { color }]}>
        {isZoomed ? '−' : '+'}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.small,
    bottom: space.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.iconIdle,
    borderRadius: radius.round,
    backgroundColor: colors.cameraLabel,
  },
  zoomed: { backgroundColor: colors.card },
});

export default ZoomButton;
