import type { ReactNode } from 'react';
import { BusinessForm } from '@/features/businesses/BusinessForm';

export function NewCentreScreen(): ReactNode {
  return <BusinessForm />;
}
