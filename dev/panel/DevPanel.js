/** Shows the fake gateway's security code and controls the stand-ins. */
import { useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, spacing, textStyles } from '../../constants/tokens';
import { ACTION_NAMES, formatActionUrl } from '../../store/runAction';
import { PHOTO_NAMES } from '../fakePhotoLibrary';
import { FAULT_LABELS } from '../faults';
import DevButton from './DevButton';

function ButtonGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <Text style={styles.groupTitle}>{title}</Text>
      {children}
    </View>
  );
}

export default function DevPanel({ scenario, isCollapsible }) {
  const { services, gateway, setFault, getActiveNames } = scenario;
  const [isExpanded, setIsExpanded] = useState(false);
  const [activeFaults, setActiveFaults] = useState(getActiveNames);
  const [photoName, setPhotoName] = useState(PHOTO_NAMES[0]);

  function toggleFault(name) {
    setFault(name, !activeFaults.includes(name));
    setActiveFaults(getActiveNames());
  }

  function selectPhoto(name) {
    services.photoLibrary.setNextPhoto(name);
    setPhotoName(name);
  }

  return (
    <ScrollView role="region" aria-label="Dev panel" contentContainerStyle={styles.panel}>
      <View style={styles.header}>
        <Text style={styles.codeLabel}>Fake code</Text>
        <Text selectable style={styles.code}>
          {gateway.code}
        </Text>
        {isCollapsible && (
          <DevButton
            label="Faults"
            isActive={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isExpanded || !isCollapsible) && (
        <>
          <ButtonGroup title="Faults">
            {Object.entries(FAULT_LABELS).map(([name, label]) => (
              <DevButton
                key={name}
                label={label}
                isActive={activeFaults.includes(name)}
                onPress={() => toggleFault(name)}
              />
            ))}
          </ButtonGroup>
          <ButtonGroup title="Events">
            <DevButton label="Shake" onPress={services.accelerometer.emitShake} />
            <DevButton label="Expire credentials" onPress={gateway.expireCredentials} />
            <DevButton label="Restart gateway" onPress={gateway.restart} />
            {ACTION_NAMES.map(formatActionUrl).map((url) => (
              <DevButton key={url} label={url} onPress={() => services.links.openUrl(url)} />
            ))}
          </ButtonGroup>
          <ButtonGroup title="Photo that the picker returns">
            {PHOTO_NAMES.map((name) => (
              <DevButton
                key={name}
                label={name}
                isActive={name === photoName}
                onPress={() => selectPhoto(name)}
              />
            ))}
          </ButtonGroup>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  codeLabel: { ...textStyles.caption, color: colors.textMuted },
  code: { flexGrow: 1, fontFamily: 'monospace', fontSize: 15, color: colors.warning },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  groupTitle: { ...textStyles.sectionLabel, width: '100%', color: colors.textMuted },
});
