import { type ReactElement, useState } from 'react';

import type { PartyMember } from '@/domain/party';

import { MemberSheet } from './member-sheet';

interface MemberEditor {
  /** Edits `member`, or adds one when it is omitted. */
  openEditor: (member?: PartyMember) => void;
  editorSheet: ReactElement;
}

export function useMemberEditor(onSaved?: () => void): MemberEditor {
  const [isOpen, setIsOpen] = useState(false);
  const [member, setMember] = useState<PartyMember>();

  return {
    openEditor(nextMember) {
      setMember(nextMember);
      setIsOpen(true);
    },
    editorSheet: (
      <MemberSheet
        key={member?.id}
        isOpen={isOpen}
        member={member}
        onSaved={onSaved}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
