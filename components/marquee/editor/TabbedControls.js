import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionBar from '../../common/OptionBar';
import ColorControls from './ColorControls';
import DotControls from './DotControls';
import MotionControls from './MotionControls';

const CONTROL_GROUPS = { dots: DotControls, color: ColorControls, motion: MotionControls };

export default function TabbedControls() {
  const { t } = useTranslation();
  const [groupName, setGroupName] = useState('dots');
  const Controls = CONTROL_GROUPS[groupName];
  const options = Object.keys(CONTROL_GROUPS).map((value) => ({
    value,
    label: t(`marquee.editor.groups.${value}`)
  }));

  return (
    <>
      <OptionBar
        label={t('marquee.editor.groups.label')}
        options={options}
        value={groupName}
        onChange={setGroupName}
      />
      <Controls />
    </>
  );
}
