import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { File } from 'expo-file-system';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { getCommandDirectory } from '../lib/platform/command-files';
import { createDeviceServices } from '../lib/platform/services';
import { startDevTools } from './dev-tools';
import { DevApp } from './DevApp';
import { DevPanel } from './panel/DevPanel';
import { createAdjustableClock, NO_ADJUSTMENT } from './stand-ins/adjustable-clock';

const services = createDeviceServices();
const tools = startDevTools({
  services: { ...services, clock: createAdjustableClock(services.clock, NO_ADJUSTMENT) },
  deliverCommand(command) {
    const directory = getCommandDirectory();
    directory.create({ idempotent: true });
    new File(directory, `${command.id}.json`).write(JSON.stringify(command));
    return tools.runtime.synchronize();
  },
});

function DeviceRoot(): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);
  useEffect(
    () =>
      void registerDevMenuItems([
        { name: 'Hourwick dev panel', callback: () => setIsPanelOpen(true), shouldCollapse: true },
      ]),
    [],
  );
  return (
    <>
      <DevApp tools={tools} />
      <Modal visible={isPanelOpen} animationType="slide" onRequestClose={closePanel}>
        <DevPanel tools={tools} onClose={closePanel} />
      </Modal>
    </>
  );
}

registerRootComponent(DeviceRoot);
