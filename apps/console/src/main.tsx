import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import { ClientContext } from '@approval/client/react';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { App } from '@/features/shell';
import { client } from '@/platform/client';
import { colorVariables, theme } from '@/ui';

await client.session.refresh();

createRoot(document.getElementById('root') as HTMLElement).render(
  <ClientContext value={client}>
    <MantineProvider theme={theme} cssVariablesResolver={colorVariables} defaultColorScheme="auto">
      <BrowserRouter basename="/console">
        <ModalsProvider>
          <Notifications />
          <App />
        </ModalsProvider>
      </BrowserRouter>
    </MantineProvider>
  </ClientContext>,
);
