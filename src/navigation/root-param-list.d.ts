import type { StackParamList } from './route-params';

// Types every call of useNavigation() in the app.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {
      Root: StackParamList['Root'];
    }
  }
}
