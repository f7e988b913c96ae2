import { QrzError, type QrzErrorCode } from '@core/qrz/types';
import { RadioError, type RadioErrorCode } from '@platform/RadioControl';

import type { DesktopBridge, IpcError } from '../ipc/bridge';
import type { Method, MethodParameter, MethodResult } from '../ipc/contract';

type ParameterList<Name extends Method> =
  MethodParameter<Name> extends undefined ? [] : [MethodParameter<Name>];

function restoreError({ name, code, message }: IpcError): Error {
  if (name === 'RadioError') {
    return new RadioError(code as RadioErrorCode, message);
  }
  return name === 'QrzError' ? new QrzError(code as QrzErrorCode, message) : new Error(message);
}

/** The typed side of the bridge. */
export class MainProcessClient {
  constructor(readonly bridge: DesktopBridge) {}

  async callMethod<Name extends Method>(
    method: Name,
    ...[parameter]: ParameterList<Name>
  ): Promise<MethodResult<Name>> {
    const response = await this.bridge.sendRequest(method, parameter);
    if ('error' in response) {
      throw restoreError(response.error);
    }
    return response.result as MethodResult<Name>;
  }
}
