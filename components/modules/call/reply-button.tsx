import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useCallCommand } from '@/hooks/call/use-call-command';

const MESSAGE_KEYS = ['cannotTalk', 'callBackSoon', 'callBackLater', 'onMyWay'] as const;

interface ReplyButtonProps {
  callId: string;
  size: 'regular' | 'small';
}

/** Opens the messages with which a ringing call can be declined. */
export function ReplyButton({ callId, size }: ReplyButtonProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const messages = MESSAGE_KEYS.map((key) => t(`call.reply.messages.${key}`));

  function sendReply(message: string): void {
    setIsSheetOpen(false);
    runCommand('reply by message', (telecom) => telecom.declineCallWithMessage(callId, message));
  }

  return (
    <>
      <Button
        icon="chatbubble-outline"
        label={t('call.reply.title')}
        variant="surface"
        size={size}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('call.reply.title')}
        message={t('call.reply.explanation')}
      >
        {messages.map((message, index) => (
          <Row
            key={message}
            size="picker"
            icon="chatbubble-outline"
            title={message}
            titleProps={{ weight: 600 }}
            hasDivider={index < messages.length - 1}
            onPress={() => sendReply(message)}
          />
        ))}
      </Sheet>
    </>
  );
}
