package speech

import (
	"errors"
	"fmt"
	"net/url"
	"os/exec"
)

// Config selects an engine. Its tags name the environment variables.
type Config struct {
	// Engine is "remote", "pocketsphinx", or empty for no dictation.
	Engine string `env:"SPEECH_ENGINE"`
	URL    string `env:"SPEECH_URL"`
	Model  string `env:"SPEECH_MODEL"`
	Token  string `env:"SPEECH_TOKEN"`
}

// NewTranscriber returns the Transcriber for config, or nil if config names no engine. It fails if
// a setting or a program that the engine needs is missing.
func NewTranscriber(config Config) (Transcriber, error) {
	var engine Engine
	programs := []string{ffmpegProgram}
	switch config.Engine {
	case "":
		if config.URL != "" {
			return nil, errors.New("SPEECH_URL requires SPEECH_ENGINE=remote")
		}
		return nil, nil
	case "remote":
		address, err := url.Parse(config.URL)
		if err != nil || (address.Scheme != "http" && address.Scheme != "https") || address.Host == "" {
			return nil, errors.New("SPEECH_ENGINE=remote requires an http or https URL in SPEECH_URL")
		}
		if config.Model == "" {
			return nil, errors.New("SPEECH_ENGINE=remote requires SPEECH_MODEL")
		}
		engine = RemoteEngine{URL: config.URL, Model: config.Model, Token: config.Token}
	case "pocketsphinx":
		engine = PocketSphinx{}
		programs = append(programs, pocketSphinxProgram)
	default:
		return nil, fmt.Errorf(`SPEECH_ENGINE must be "remote", "pocketsphinx" or empty, not %q`, config.Engine)
	}
	for _, program := range programs {
		if _, err := exec.LookPath(program); err != nil {
			return nil, fmt.Errorf("SPEECH_ENGINE=%s requires %s: %w", config.Engine, program, err)
		}
	}
	return NewService(engine, DefaultLimits()), nil
}
