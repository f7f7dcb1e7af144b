import { useTranslation } from 'react-i18next';
import { MAX_SIGN_NAME_LENGTH } from '../../constants/sign';
import { useSignStore } from '../../stores/signStore';
import NameSheet from '../common/NameSheet';

export default function RenameSignSheet({ sign, isVisible, onClose }) {
  const { t } = useTranslation();
  const updateSign = useSignStore((state) => state.updateSign);
  return (
    <NameSheet
      isVisible={isVisible}
      title={t('marquee.renameTitle')}
      initialName={sign.name}
      maxLength={MAX_SIGN_NAME_LENGTH}
      onSubmit={(name) => updateSign(sign.id, { name })}
      onClose={onClose}
    />
  );
}
