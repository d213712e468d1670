import MagicLinkForm from '../components/account/MagicLinkForm';
import { requestMagicLink, signInWithCode } from '../stores/session';

const MagicLinkScreen = ({ navigation, route }) => {
  const { email, code } = route.params;
  return (
    <MagicLinkForm
      // A link that is opened while this screen shows starts the form again.
      key={code}
      email={email}
      code={code}
      request={requestMagicLink}
      redeem={signInWithCode}
      onBack={navigation.goBack}
    />
  );
};

export default MagicLinkScreen;
