import { ErrorBoundary } from "react-error-boundary";

import { AppProviders } from "./src/components/common/AppProviders";
import { DialogBackground } from "./src/components/common/DialogBackground";
import { Toast } from "./src/components/common/Toast";
import { useAppFonts } from "./src/hooks/useAppFonts";
import { StartupGate } from "./src/navigation/StartupGate";
import { RenderErrorScreen } from "./src/screens/startup/RenderErrorScreen";

export default function App({ services }) {
  const areFontsReady = useAppFonts();

  return (
    <AppProviders services={services}>
      <DialogBackground>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <StartupGate areFontsReady={areFontsReady} />
        </ErrorBoundary>
      </DialogBackground>
      <Toast />
    </AppProviders>
  );
}
