import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Job } from '@/services';

/** `earlier` holds the choices of a job that is being retried. */
type SourceParams = { documentId: string; earlier?: Job['params'] } | undefined;

export type TabRoutes = { Tools: undefined; Files: undefined; Settings: undefined };

/** Params hold ids and page numbers only: navigation state can be logged or restored, so a password never goes here. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Merge: { documentIds?: string[]; createdId?: string } | undefined;
  TextPage: { forMerge: boolean };
  Split: SourceParams;
  DeletePages: SourceParams;
  Lock: SourceParams;
  Result: { jobId: string };
  Preview: { documentId: string };
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export function useRoutes(): StackNavigation {
  return useNavigation<StackNavigation>();
}
