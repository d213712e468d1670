import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { openForDisplay } from '../device/files';

const useDisplayUri = (uri) => {
  const [shown, setShown] = useState(null);
  useEffect(() => {
    if (!uri) return undefined;
    let isWanted = true;
    // A file that is not on this device yet leaves its box empty.
    const opening = openForDisplay(uri).catch(() => null);
    opening.then((opened) => isWanted && setShown({ of: uri, uri: opened?.uri }));
    return () => {
      isWanted = false;
      opening.then((opened) => opened?.close());
    };
  }, [uri]);
  return shown?.of === uri ? shown?.uri : null;
};

/** A picture from the app's own folder. */
const StoredImage = ({ uri, label, fit = 'cover', style, ...props }) => {
  const displayUri = useDisplayUri(uri);
  if (!displayUri) return <View style={style} />;
  return (
    <Image
      source={{ uri: displayUri }}
      recyclingKey={uri}
      // A disk cache would keep copies of evidence after its job is deleted.
      cachePolicy="memory"
      contentFit={fit}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      style={style}
      {...props}
    />
  );
};

export default StoredImage;
