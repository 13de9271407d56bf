import { Picture } from '@/components/ui/Illustration';
import type { MedicalCenterOut } from '@/lib/api/generated';

type CenterPictureProps = { center: MedicalCenterOut; size: number; isFullWidth?: boolean; radius?: number };

export function CenterPicture({ center, ...props }: CenterPictureProps) {
  return <Picture illustration={center.illustration ?? 'hospital'} imageId={center.logo_image_id} {...props} />;
}
