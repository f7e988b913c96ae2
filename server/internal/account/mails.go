package account

import (
	"fmt"

	"faintwave.app/server/internal/mailer"
)

const codeMailBody = `Enter this code in Faintwave to %s:

    %s

It works for %.0f minutes. If you didn't ask for it, you can ignore this
message: nothing changes without the code.

73,
Faintwave
`

const existingAccountMailBody = `Someone tried to create a Faintwave account with this address, but you
already have one.

If that was you, go back and choose "Sign in". If you don't remember your
password, choose "Forgot password". If it wasn't you, you can ignore this
message.

73,
Faintwave
`

func composeCodeMail(purpose codePurpose, email, code string) mailer.Message {
	subject, action := "Your Faintwave verification code", "finish creating your account"
	if purpose == purposeReset {
		subject, action = "Your Faintwave password reset code", "choose a new password"
	}
	return mailer.Message{To: email, Subject: subject, Body: fmt.Sprintf(codeMailBody, action, code, codeLifetime.Minutes())}
}

func composeExistingAccountMail(email string) mailer.Message {
	return mailer.Message{To: email, Subject: "You already have a Faintwave account", Body: existingAccountMailBody}
}
