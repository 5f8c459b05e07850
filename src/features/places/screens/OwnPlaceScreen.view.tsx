import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Callout,
  Card,
  Icon,
  IconTile,
  KeyboardAvoidingScreen,
  ListRow,
  ScreenHeader,
  ScreenScrollView,
  Text,
  TextField,
} from '../../../components/ui';
import { MAX_PLACE_NAME_LENGTH } from '../../../domain/limits';
import type { PlaceNameErrorKind } from '../../../domain/places/ownPlaces';
import { isSearchActive } from '../../../domain/search/searchText';
import type { Location } from '../../../domain/types';
import { spacing } from '../../../theme';
import { PlaceEditor } from '../components/PlaceEditor';

interface OwnPlaceScreenViewProps {
  name: string;
  nameErrorKind: PlaceNameErrorKind | null;
  location: Location | null;
  onChangeName: (name: string) => void;
  onSubmit: (location: Location) => void;
  /** Undefined for a new place. */
  onRemove: (() => void) | undefined;
}

export function OwnPlaceScreenView({
  name,
  nameErrorKind,
  location,
  onChangeName,
  onSubmit,
  onRemove,
}: OwnPlaceScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const isNew = onRemove === undefined;
  const [isEditorOpen, setIsEditorOpen] = useState(isNew);
  const [searchText, setSearchText] = useState('');
  // During a search the address row would push the results behind the keyboard.
  const hasAddressRow = location !== null && !isSearchActive(searchText);

  function selectLocation(selectedLocation: Location): void {
    setIsEditorOpen(false);
    setSearchText('');
    onSubmit(selectedLocation);
  }

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader
        title={t(isNew ? 'places.own.newTitle' : 'places.own.editTitle')}
      />
      <ScreenScrollView keyboardDismissMode="on-drag">
        <Text aria-hidden variant="label" style={styles.label}>
          {t('places.own.name')}
        </Text>
        <TextField
          isOutlined
          autoFocus={isNew}
          autoCapitalize="sentences"
          enterKeyHint="done"
          icon={Star}
          label={t('places.own.nameLabel')}
          value={name}
          onChangeText={onChangeName}
          onSubmitEditing={() => location && onSubmit(location)}
        />
        {nameErrorKind && (
          <Callout
            icon={CircleAlert}
            severity="danger"
            text={t(`places.own.nameError.${nameErrorKind}`, {
              maxLength: MAX_PLACE_NAME_LENGTH,
            })}
          />
        )}
        <Text aria-hidden variant="label" style={styles.label}>
          {t('places.own.address')}
        </Text>
        <Card style={!hasAddressRow && styles.editorOnly}>
          {hasAddressRow && (
            <ListRow
              leading={<IconTile icon={MapPin} severity="primary" />}
              title={location.label}
              subtitle={t('places.own.changeAddress')}
              trailing={<Icon icon={Pencil} color="captionText" />}
              aria-expanded={isEditorOpen}
              onPress={() => setIsEditorOpen(!isEditorOpen)}
            />
          )}
          {isEditorOpen && (
            <PlaceEditor
              hasInitialFocus={location !== null}
              text={searchText}
              onChangeText={setSearchText}
              onSelect={selectLocation}
            />
          )}
        </Card>
        {hasAddressRow && (
          <Button
            label={t('places.own.save')}
            onPress={() => onSubmit(location)}
          />
        )}
        {hasAddressRow && onRemove && (
          <Button
            variant="text"
            label={t('places.own.remove')}
            onPress={onRemove}
          />
        )}
      </ScreenScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -spacing.xs },
  editorOnly: { paddingTop: spacing.lg },
});
