package speech

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"

	"clausemark/server/api"
)

const pocketSphinxProgram = "pocketsphinx_batch"

// PocketSphinx is the Engine that runs pocketsphinx_batch with its default, US English model.
type PocketSphinx struct{}

// ListLanguages implements Engine.
func (PocketSphinx) ListLanguages() []api.Language { return []api.Language{api.LanguageEn} }

// Recognize implements Engine.
func (PocketSphinx) Recognize(ctx context.Context, wavPath string, _ api.Language) (string, error) {
	workDirectory := filepath.Dir(wavPath)
	// The control file lists the inputs, without their extension.
	control := strings.TrimSuffix(filepath.Base(wavPath), ".wav") + "\n"
	if err := os.WriteFile(filepath.Join(workDirectory, "control"), []byte(control), 0o600); err != nil {
		return "", fmt.Errorf("write control file: %w", err)
	}

	// stderr is discarded because it contains the transcript.
	command := exec.CommandContext(ctx, pocketSphinxProgram,
		"-adcin", "yes", "-adchdr", strconv.Itoa(wavHeaderBytes),
		"-cepdir", ".", "-cepext", ".wav", "-ctl", "control", "-hyp", "hypothesis",
	)
	command.Dir = workDirectory
	if err := command.Run(); err != nil {
		return "", fmt.Errorf("run %s: %w", pocketSphinxProgram, errors.Join(err, ctx.Err()))
	}

	hypothesis, err := os.ReadFile(filepath.Join(workDirectory, "hypothesis"))
	if err != nil {
		return "", fmt.Errorf("read hypothesis file: %w", err)
	}
	// The format is "words (input score)".
	text, _, hasScore := strings.Cut(string(hypothesis), "(")
	if !hasScore {
		return "", errors.New("hypothesis file has no result line")
	}
	return text, nil
}
