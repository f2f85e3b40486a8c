import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleScreen } from '@/components/modules/ModuleScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { MODULE_NAMES } from '@/stores/modules';

export default function ModuleRoute(): ReactNode {
  const params = useLocalSearchParams<'/module/[name]'>();
  const name = MODULE_NAMES.find((known) => known === params.name);
  return name ? <ModuleScreen name={name} /> : <NotFoundScreen />;
}
