import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import ToggleRow from '../../components/ToggleRow';
import { useActions, useAppState, useProfile } from '../../context/AppContext';
import { isDomestic } from '../../rules/ruleSet';
import { listLeaveDays } from '../../rules/workingTime/leaveDays';
import { layout } from '../../styles/layout';
import AboutSettings from './AboutSettings';
import AlertSettings from './AlertSettings';
import NightWorkRow from './NightWorkRow';
import ReferencePeriodRow from './ReferencePeriodRow';
import RuleSetRow from './RuleSetRow';
import TimeZoneRow from './TimeZoneRow';
import WeekStartRow from './WeekStartRow';

export default function SettingsScreen({ navigation }) {
  const profile = useProfile();
  const records = useAppState((state) => state.records);
  const { updateProfile } = useActions();
  const rowProps = { profile, onChange: updateProfile };

  return (
    <Screen title="Settings" contentStyle={layout.stack}>
      <SectionTitle title="Rules" />
      <RowGroup>
        <RuleSetRow {...rowProps} />
        {!isDomestic(profile) && (
          <ToggleRow
            icon="bus-outline"
            label="Van mode"
            isOn={profile.vanMode}
            onChange={(vanMode) => updateProfile({ vanMode })}
          />
        )}
        <TimeZoneRow {...rowProps} />
        <WeekStartRow {...rowProps} />
      </RowGroup>

      <SectionTitle title="Alerts" />
      <AlertSettings {...rowProps} />

      <SectionTitle title="Working time" />
      <RowGroup>
        <ReferencePeriodRow {...rowProps} />
        <ListRow
          icon="sunny-outline"
          label="Leave days"
          value={String(listLeaveDays(records).length)}
          onPress={() => navigation.navigate('Leave')}
        />
        {!isDomestic(profile) && <NightWorkRow {...rowProps} />}
      </RowGroup>

      <SectionTitle title="About" />
      <AboutSettings profile={profile} />
    </Screen>
  );
}
