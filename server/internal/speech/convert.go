package speech

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"time"
)

const (
	ffmpegProgram     = "ffmpeg"
	sampleRate        = 16000
	wavBytesPerSecond = sampleRate * 2
	wavHeaderBytes    = 44
)

// convertToWAV writes audio to workDirectory as a 16 kHz mono WAV file and returns its path.
func convertToWAV(ctx context.Context, audio io.Reader, workDirectory string, limits Limits) (string, error) {
	// ffmpeg must seek to the index at the end of an m4a file, so stdin cannot be the input.
	if err := writeFile(filepath.Join(workDirectory, "input"), audio); err != nil {
		return "", fmt.Errorf("write ffmpeg input: %w", err)
	}
	if err := runFFmpeg(ctx, workDirectory, limits); err != nil {
		return "", err
	}

	wavPath := filepath.Join(workDirectory, "speech.wav")
	info, err := os.Stat(wavPath)
	if err != nil {
		return "", fmt.Errorf("stat ffmpeg output: %w", err)
	}
	duration := time.Duration(info.Size()-wavHeaderBytes) * time.Second / wavBytesPerSecond
	if duration <= 0 {
		return "", ErrInvalidAudio
	}
	if duration > limits.MaxDuration {
		return "", fmt.Errorf("%w of %s", ErrTooLong, limits.MaxDuration)
	}
	return wavPath, nil
}

func runFFmpeg(ctx context.Context, workDirectory string, limits Limits) error {
	ctx, cancel := context.WithTimeout(ctx, limits.ConversionTimeout)
	defer cancel()

	// The extra second makes longer audio detectable, where it would otherwise be truncated.
	outputSeconds := int(limits.MaxDuration.Seconds()) + 1
	command := exec.CommandContext(ctx, ffmpegProgram,
		"-nostdin", "-loglevel", "quiet",
		// Playlist formats would let an upload name other files or URLs.
		"-protocol_whitelist", "file", "-format_whitelist", "mov,matroska,wav",
		"-codec_whitelist", "aac,opus,vorbis,pcm_s16le",
		"-i", "input",
		"-map", "0:a:0", "-t", strconv.Itoa(outputSeconds),
		"-ac", "1", "-ar", strconv.Itoa(sampleRate), "-c:a", "pcm_s16le",
		// Without metadata the header has exactly wavHeaderBytes.
		"-map_metadata", "-1", "-fflags", "+bitexact",
		"speech.wav",
	)
	command.Dir = workDirectory
	err := command.Run()
	if err == nil {
		return nil
	}
	if exitError, ok := errors.AsType[*exec.ExitError](err); ok && exitError.Exited() {
		return ErrInvalidAudio
	}
	return fmt.Errorf("run ffmpeg: %w", errors.Join(err, ctx.Err()))
}

func writeFile(path string, content io.Reader) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, content)
	return errors.Join(err, file.Close())
}
