export { useNow } from '@redlane/common/hooks/useNow';
