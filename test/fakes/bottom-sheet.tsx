import { Component, type ComponentType, type PropsWithChildren } from 'react';

const { Portal, PortalProvider } =
  jest.requireActual<Record<'Portal' | 'PortalProvider', ComponentType<PropsWithChildren>>>('@gorhom/portal');

/** Renders through a portal, as the real modal does. The package's mock renders inside the screen that it covers. */
export class BottomSheetModal extends Component<PropsWithChildren> {
  present = jest.fn();
  dismiss = jest.fn();

  override render() {
    return <Portal>{this.props.children}</Portal>;
  }
}

export const BottomSheetModalProvider = PortalProvider;
