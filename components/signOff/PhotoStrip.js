import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../data/theme';

/** Photos in a row that runs to the screen's edges. Only those in sight are built. */
const PhotoStrip = ({ photos, width, renderPhoto }) => (
  <FlatList
    horizontal
    data={photos}
    initialNumToRender={5}
    windowSize={3}
    keyboardShouldPersistTaps="handled"
    renderItem={({ item }) => <View style={[styles.tile, { width }]}>{renderPhoto(item)}</View>}
    style={styles.strip}
    contentContainerStyle={styles.tiles}
  />
);

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  tiles: { gap: space.small, paddingHorizontal: space.gutter },
  tile: { flexDirection: 'row' },
});

export default PhotoStrip;
