export { useAnnouncement } from './announce';
export { Avatar, Badge } from './Badge';
export { Banner } from './Banner';
export { Button, IconButton } from './Button';
export { Ledger, Tally } from './figures';
export { Card, Section } from './Card';
export { CarPicture } from './CarPicture';
export { Chip, Choice, Segmented, Toggles } from './choices';
export { Field } from './Field';
export { OfflineNotice, useOnline } from './OfflineNotice';
export {
  FormCheckbox,
  FormChips,
  FormField,
  useDraftForm,
  useIssueWording,
  useTypedForm,
} from './form';
export { Divider, Inline, Stack } from './layout';
export { useNavigationTheme, useTabBar } from './navigation-look';
export { ErrorNotice, Notice } from './Notice';
export { ProgressRing, StepBar } from './progress';
export { Row, Rows } from './Row';
export { AwaitingScreen, listContent, ListGap, Screen } from './Screen';
export { ConfirmSheet, Sheet } from './Sheet';
export { stackHeader } from './stack-header';
export { Awaiting, EmptyState } from './states';
export { Text } from './Text';
export type { TextFieldProps } from './TextField';
export { fontFamily, useColors, type Icon } from './theme';
export { Touchable } from './Touchable';
export { dotted, useWords } from './words';
export { GLYPHS } from './glyphs';
export { PictureViewer } from './PictureViewer';
export { Thumbnail } from './Thumbnail';
export { AddressFields, BILLING_ADDRESS } from './AddressFields';
export { hasMap, MapFrame } from './MapFrame';
export { PickField } from './PickField';
export { ThumbnailRow } from './ThumbnailRow';
export { WriteSheet } from './WriteSheet';
