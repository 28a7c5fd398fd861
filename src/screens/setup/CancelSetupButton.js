import { useState } from 'react';

import Dialog from '../../components/feedback/Dialog.js';
import Button from '../../components/ui/Button.js';
import { useCommands } from '../../hooks/useCommands.js';

const CancelSetupButton = () => {
  const { withdrawConsent } = useCommands();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        label="Cancel setup"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Cancel setup?"
          text="This withdraws your consent and erases any contacts and message that you entered."
          confirmLabel="Withdraw consent"
          cancelLabel="Continue setup"
          onConfirm={withdrawConsent}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default CancelSetupButton;
