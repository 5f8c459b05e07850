import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DialogSheet, Divider, Text } from '../../../components/ui';

export interface License {
  /** The SPDX identifier. */
  id: string;
  name: string;
  /** The value is empty for a package that ships no copyright notice. */
  copyrightByPackage: Partial<Record<string, string>>;
  paragraphs: string[];
}

interface LicenseSheetProps {
  license: License;
  onClose: () => void;
}

export function LicenseSheet({
  license,
  onClose,
}: LicenseSheetProps): ReactElement {
  return (
    <DialogSheet title={license.name} onClose={onClose}>
      {Object.entries(license.copyrightByPackage).map(([name, copyright]) => (
        <View key={name} accessible accessibilityLanguage="en">
          <Text variant="label">{name}</Text>
          {copyright ? (
            <Text variant="caption" color="captionText">
              {copyright}
            </Text>
          ) : null}
        </View>
      ))}
      <Divider />
      {license.paragraphs.map((paragraph, index) => (
        <Text
          key={index}
          variant="caption"
          weight="regular"
          color="secondaryText"
          accessibilityLanguage="en"
        >
          {paragraph}
        </Text>
      ))}
    </DialogSheet>
  );
}
